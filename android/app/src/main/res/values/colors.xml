<resources>
    <color name="page">#FCFBF9</color>
    <color name="card">#FFFFFF</color>
    <color name="ink">#111827</color>
</resources>
