<resources>
    <color name="app_background">#08090B</color>
    <color name="app_accent">#FFB547</color>
</resources>
