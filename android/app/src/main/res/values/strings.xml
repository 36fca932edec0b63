<resources>
    <string name="app_name">Adduce</string>
</resources>
