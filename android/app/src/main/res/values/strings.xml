<resources>
    <string name="app_name">Hearthbeam</string>
</resources>
