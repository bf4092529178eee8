<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Apple stand-in</title>
  <style>
    body { max-width: 22rem; margin: 3rem auto; padding: 0 1rem; font: 17px/1.5 system-ui, sans-serif; }
    input, button { box-sizing: border-box; width: 100%; margin-top: 0.5rem; padding: 0.75rem; font: inherit; }
  </style>
  <h1>Apple stand-in</h1>
  {% if code.is_none() %}
  <p>This development page signs in with any address.</p>
  <form>
    <input type="hidden" name="redirect_uri" value="{{ request.redirect_uri }}" />
    <input type="hidden" name="state" value="{{ request.state }}" />
    <input type="hidden" name="nonce" value="{{ request.nonce }}" />
    <label>E-mail <input type="email" name="email" value="demo@daymark.test" required /></label>
    <button>Continue</button>
  </form>
  {% endif %}
  <form method="post" action="{{ request.redirect_uri }}">
    <input type="hidden" name="state" value="{{ request.state }}" />
    {% if let Some(code) = code %}
    <input type="hidden" name="code" value="{{ code }}" />
    <script>document.forms[0].submit();</script>
    {% else %}
    <button name="error" value="user_cancelled_authorize">Cancel</button>
    {% endif %}
  </form>
</html>
