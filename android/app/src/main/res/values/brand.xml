<!-- Written by "npm run brand". -->
<resources>
    <string name="app_name">"Mi Línea"</string>
    <string name="link_scheme">milinea</string>
    <string name="link_host">app.milinea.example</string>
    <color name="page">#f8f9fa</color>
    <color name="brand">#1765cc</color>
</resources>
