<resources>
    <string name="app_name">Medlar</string>
</resources>
