<resources>
    <color name="accent">#1D4AD1</color>
    <color name="background">#F5F4F0</color>
    <color name="ic_launcher_background">#1D4AD1</color>
</resources>
