<resources>
    <string name="app_name">MiLinea</string>
</resources>
