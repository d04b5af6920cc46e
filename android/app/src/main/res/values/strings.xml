<resources>
    <string name="app_name">Dryline</string>
</resources>
