@import '../../../App/web/styles.css';
