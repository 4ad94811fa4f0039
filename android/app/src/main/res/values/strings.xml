<resources>
    <string name="app_name">Spanwise</string>
</resources>
