/* global document */
const form = document.querySelector('form');

function readInteger(container, name) {
  const text = container.querySelector(`[name=${name}]`)?.value ?? '';
  return Number(text.replace(/[.,]\d\d?$|\D/g, ''));
}

function updateTotal() {
  let total = -readInteger(form, 'points');
  for (const line of form.querySelectorAll('.line:has(:checked)')) {
    total += readInteger(line, 'qty') * readInteger(line, 'unitPrice');
  }
  form.elements.total.value = `${Math.max(total, 0).toLocaleString('en')}₮`;
}

updateTotal();
form.addEventListener('input', updateTotal);
form.elements.storeId.addEventListener('change', () => form.requestSubmit());
