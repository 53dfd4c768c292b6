<resources>
    <color name="background">#F2F2F7</color>
    <color name="accent">#0066DB</color>
</resources>
