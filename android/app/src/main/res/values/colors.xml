<resources>
    <color name="brand">#1E40AF</color>
    <color name="accent">#1E40AF</color>
    <color name="window_background">#F1F5F9</color>
</resources>
