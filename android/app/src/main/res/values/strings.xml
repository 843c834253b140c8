<resources>
    <string name="app_name">Vitrina</string>
</resources>
