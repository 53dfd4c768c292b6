<resources>
    <string name="app_name">Sundry</string>
</resources>
