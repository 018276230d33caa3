<resources>
    <string name="share_saved">受信箱に保存しました</string>
    <string name="share_empty">保存できるテキストやリンクがありません</string>
    <string name="share_failed">保存できませんでした。もう一度お試しください。</string>
</resources>
