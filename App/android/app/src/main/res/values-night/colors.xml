<resources>
    <color name="page">#000000</color>
    <color name="accent">#FF9A57</color>
</resources>
