<resources>
    <string name="app_name">Logline</string>
</resources>
