<resources>
    <string name="app_name">Burnout Tracker</string>
</resources>
