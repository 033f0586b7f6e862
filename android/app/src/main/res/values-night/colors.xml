<resources>
    <color name="page">#1A1A1A</color>
    <color name="primary">#40A356</color>
</resources>
