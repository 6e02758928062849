<resources>
    <string name="app_name">Headsum</string>
</resources>
