<resources>
    <string name="app_name">Tsumoru</string>
</resources>
