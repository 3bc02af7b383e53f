<resources>
    <string name="app_name">Avdar</string>
</resources>
