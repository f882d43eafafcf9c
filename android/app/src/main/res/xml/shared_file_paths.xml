<paths>
    <!-- view-shot writes to whichever cache has more room. -->
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
