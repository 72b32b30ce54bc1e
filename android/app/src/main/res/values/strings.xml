<resources>
    <string name="app_name">Moonlull</string>
</resources>
