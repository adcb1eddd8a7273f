<resources>
    <color name="primary">#10375C</color>
    <color name="bootsplash_background">@color/primary</color>
</resources>
