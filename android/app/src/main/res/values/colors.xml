<resources>
    <color name="brand">#0A6A74</color>
    <color name="primary">#0A6A74</color>
    <color name="background">#F3F6F6</color>
</resources>
