<resources>
    <!-- The first colour of the Night background in src/theme/themes.ts. -->
    <color name="launch_background">#152343</color>
    <color name="dialog_background">#1E2746</color>
    <color name="accent">#8FD3FF</color>
</resources>
