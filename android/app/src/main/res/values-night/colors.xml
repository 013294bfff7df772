<resources>
    <color name="app_background">#1E1E1E</color>
    <color name="app_accent">#69B4FF</color>
</resources>
