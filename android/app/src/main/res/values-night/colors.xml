<resources>
    <color name="page">#0F172A</color>
    <color name="card">#1E293B</color>
    <color name="ink">#F1F5F9</color>
</resources>
