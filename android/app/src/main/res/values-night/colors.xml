<resources>
    <color name="primary">#8DBBFF</color>
    <color name="background_start">#07122A</color>
    <color name="background_end">#0B3348</color>
</resources>
