/* eslint-env browser */
const shown = new Set();

const linked = text =>
  text.split(/(https?:\/\/\S+)/).map((part, i) =>
    i % 2
      ? Object.assign(document.createElement('a'), {
          href: part,
          text: part,
          target: '_blank',
        })
      : part,
  );

async function reply(token, answer) {
  const response = await fetch('/reply', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token, answer }),
  });
  const result = await response.json();
  return response.ok ? `Saved: ${result.answer}` : result.message;
}

function cardFor({ to, title, body, replyToken }) {
  const card = document.querySelector('template').content.cloneNode(true);
  const [recipient, heading, text, form, outcome] =
    card.firstElementChild.children;
  recipient.textContent = `To ${to}`;
  heading.textContent = title;
  text.append(...linked(body));
  form.onsubmit = async event => {
    event.preventDefault();
    outcome.value = await reply(replyToken, event.submitter.value);
  };
  if (!replyToken) form.remove();
  return card;
}

async function refresh() {
  const sent = await (await fetch('sent')).json();
  for (const [road, items] of Object.entries(sent)) {
    const fresh = items.filter(({ id }) => !shown.has(id));
    fresh.forEach(({ id }) => shown.add(id));
    document.getElementById(road).prepend(...fresh.map(cardFor));
  }
}

refresh();
setInterval(refresh, 1000);
