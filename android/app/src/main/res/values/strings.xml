<resources>
    <string name="app_name">Ebbnote</string>
</resources>
