<resources>
    <color name="page">#F2F2F6</color>
    <color name="accent">#B03E00</color>
    <color name="icon_background">#E85D0C</color>
</resources>
