<resources>
    <color name="primary">#63CDD8</color>
    <color name="background">#0C1517</color>
</resources>
