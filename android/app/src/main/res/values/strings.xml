<resources>
    <string name="app_name">めぶくび</string>
</resources>
