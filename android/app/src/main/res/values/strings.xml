<resources>
    <string name="app_name">めぶくび</string>
    <string name="widget_name">今日の1分</string>
    <string name="widget_description">タップすると、めぶまると 今日の1分が はじまります。</string>
    <string name="widget_streak">れんぞく %1$d日</string>
</resources>
