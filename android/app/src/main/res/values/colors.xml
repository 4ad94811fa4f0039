<resources>
    <color name="brand_background">#000814</color>
    <color name="brand_accent">#00BFFF</color>
</resources>
