<resources>
    <string name="app_name">Withal</string>
</resources>
