<resources>
    <string name="app_name" translatable="false">Tendril</string>
    <string name="share_saved">Saved to your Inbox</string>
    <string name="share_empty">There’s no text or link to save</string>
    <string name="share_failed">Couldn’t save this. Please try again.</string>
</resources>
