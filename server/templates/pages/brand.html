<span class="brand"><img src="/assets/mark.svg" alt="" width="28" height="28" />Daymark</span>
