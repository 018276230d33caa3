<resources>
    <string name="share_saved">נשמר בתיבת הקלט</string>
    <string name="share_empty">אין כאן טקסט או קישור לשמירה</string>
    <string name="share_failed">לא הצלחנו לשמור. כדאי לנסות שוב.</string>
</resources>
