<resources>
    <string name="app_name">Koban</string>
</resources>
