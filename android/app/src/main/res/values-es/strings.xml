<resources>
    <string name="share_saved">Guardado en tu bandeja</string>
    <string name="share_empty">No hay texto ni enlace que guardar</string>
    <string name="share_failed">No se pudo guardar. Inténtalo de nuevo.</string>
</resources>
