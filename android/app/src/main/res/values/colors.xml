<resources>
    <!-- The same values as in src/theme/colors.ts. -->
    <color name="header">#16192B</color>
    <color name="live_gradient_end">#232B6E</color>
    <color name="indigo">#2F398F</color>
    <color name="primary">#0572B8</color>
    <color name="accent">#00AEEF</color>
</resources>
