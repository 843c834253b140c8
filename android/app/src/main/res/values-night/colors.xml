<resources>
    <color name="accent">#8AABFF</color>
    <color name="background">#101216</color>
</resources>
