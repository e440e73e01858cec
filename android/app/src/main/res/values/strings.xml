<resources>
    <string name="app_name">Craterlet</string>
</resources>
