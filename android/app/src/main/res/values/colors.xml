<resources>
    <color name="icon_background">#338245</color>
    <color name="page">#FFFFFF</color>
    <color name="primary">#338245</color>
</resources>
