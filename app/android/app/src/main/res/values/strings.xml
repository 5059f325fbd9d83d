<resources>
    <string name="app_name">Burnout Tracker</string>
    <string name="shortcut_check_in">Check in</string>
</resources>
