<resources>
    <string name="app_name">Tendril</string>
</resources>
