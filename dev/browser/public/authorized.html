<!doctype html>
<title>Signing in</title>
<script>
  new BroadcastChannel('daymark-authorization').postMessage(location.search);
</script>
