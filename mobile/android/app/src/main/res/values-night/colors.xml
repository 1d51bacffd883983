<resources>
    <!-- The same values as in packages/theme. -->
    <color name="page">#081417</color>
    <color name="brand">#35D0C8</color>
</resources>
