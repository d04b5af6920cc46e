<resources>
    <color name="app_accent">#7C9BFF</color>
    <color name="app_background">#0C0D10</color>
</resources>
