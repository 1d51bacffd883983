<resources>
    <!-- The same values as in packages/theme. -->
    <color name="page">#F6F8F9</color>
    <color name="brand">#067A77</color>
    <color name="logo_background">#067A77</color>
</resources>
