<resources>
    <color name="app_background">#F0F5F9</color>
    <color name="app_accent">#0B5CC0</color>
</resources>
