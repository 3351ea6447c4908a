<resources>
    <string name="app_name" translatable="false">Ebbnote</string>
</resources>
