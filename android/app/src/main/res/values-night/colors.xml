<resources>
    <color name="background">#1C1C1E</color>
    <color name="accent">#5AA9FF</color>
</resources>
