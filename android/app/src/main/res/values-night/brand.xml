<!-- Written by "npm run brand". -->
<resources>
    <color name="page">#121212</color>
    <color name="brand">#6cb0ff</color>
</resources>
