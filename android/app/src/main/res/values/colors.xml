<resources>
    <color name="app_accent">#2450DB</color>
    <color name="app_background">#F5F5F7</color>
    <color name="ic_launcher_background">#2450DB</color>
</resources>
